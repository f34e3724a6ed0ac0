import { Children, type ReactNode } from "react";
import { Button, type ButtonProps } from "./Button";
import { Inline } from "./Layout";
import { useLargeText } from "./use-large-text";

/** Children that `grow` to share a line equally. In large text each takes a line of its own. */
export function Pair({ children }: { children: ReactNode }) {
  const flexBasis = useLargeText() ? "100%" : "40%";
  const cell = (child: ReactNode) =>
    child && (
      <Inline align="stretch" style={{ flexGrow: 1, flexBasis }}>
        {child}
      </Inline>
    );
  return (
    <Inline wrap align="stretch">
      {Children.map(children, cell)}
    </Inline>
  );
}

/** One of the plain buttons that work on a list, in a Pair. */
export const ToolButton = (props: ButtonProps) => <Button grow compact variant="secondary" {...props} />;
