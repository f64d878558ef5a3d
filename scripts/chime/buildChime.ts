import { writeFileSync } from "node:fs";

import { encodeWav } from "./encodeWav";
import { SAMPLE_RATE, synthesizeChime } from "./synthesizeChime";

const OUTPUT_PATH = "assets/sounds/chime.wav";

const wav = encodeWav(synthesizeChime(), SAMPLE_RATE);
writeFileSync(OUTPUT_PATH, wav);
console.log(`${OUTPUT_PATH}: ${wav.length} bytes`);
