import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface CardProps {
  children: ReactNode;
  /** Layout only, such as `gap-3`. */
  className?: string;
}

export function Card({ children, className = '' }: CardProps) {
  return <View className={`rounded-card bg-surface p-4 ${className}`}>{children}</View>;
}

export function Separator() {
  return <View className="h-px bg-border" />;
}

/** Its children, with a separator between each two. */
export function SeparatedRows({ children }: { children: ReactNode }) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Separator />}
      {child}
    </Fragment>
  ));
}

/** A card of rows that bring their own vertical padding, such as `ListRow`. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <View className="rounded-card bg-surface px-4 py-0.5">
      <SeparatedRows>{children}</SeparatedRows>
    </View>
  );
}

interface ListCardItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualized list, drawn so that the rows together look like a `ListCard`. */
export function ListCardItem({ index, itemCount, children }: ListCardItemProps) {
  const topClassName = index === 0 ? 'rounded-t-card' : '';
  const bottomClassName = index === itemCount - 1 ? 'rounded-b-card' : '';
  return (
    <View className={`mx-4 overflow-hidden bg-surface px-4 ${topClassName} ${bottomClassName}`}>
      {index > 0 && <Separator />}
      {children}
    </View>
  );
}
