import { Text, Well } from "@/components";

export const TextPreview = ({ text }: { text: string }) => (
  <Well>
    <Text selectable testID="exact-text">
      {text}
    </Text>
  </Well>
);
