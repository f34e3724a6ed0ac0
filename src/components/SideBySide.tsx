import { Children, type ReactNode } from "react";
import { Button, type ButtonProps } from "./Button";
import { Inline } from "./Layout";
import { useLargeText } from "./use-large-text";

/** Up to three children that `grow` to share a line equally. In large text each takes a line of its own. */
export function SideBySide({ children }: { children: ReactNode }) {
  const flexBasis = useLargeText() ? "100%" : "25%";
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

/** One of the plain buttons that work on a list, in a SideBySide. */
export const ToolButton = (props: ButtonProps) => <Button grow compact variant="secondary" {...props} />;
