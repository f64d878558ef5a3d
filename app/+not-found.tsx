import type { ReactNode } from "react";

import { NotFoundScreen } from "../components/status/NotFoundScreen";

export default function UnknownRouteScreen(): ReactNode {
  return (
    <NotFoundScreen title="Page not found" description="This link leads nowhere in Tallyword." />
  );
}
