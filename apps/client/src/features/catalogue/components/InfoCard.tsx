import type { ReactNode } from "react";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";

export function InfoCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}
