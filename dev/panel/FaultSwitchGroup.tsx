import { useQuery } from '@tanstack/react-query';

import { SwitchGroup } from './SwitchGroup';

interface FaultSwitchGroupProps<Value extends string> {
  title: string;
  labels: Partial<Record<Value, string>>;
  getValue: () => Promise<Value>;
  setValue: (value: Value) => Promise<void>;
}

/** A setting that a stand-in server holds, so that it outlives a reload of the app. */
export function FaultSwitchGroup<Value extends string>(props: FaultSwitchGroupProps<Value>) {
  const { title, labels, getValue, setValue } = props;
  const { data, refetch } = useQuery({ queryKey: ['devFault', title], queryFn: getValue });

  async function changeValue(value: Value) {
    await setValue(value);
    await refetch();
  }

  if (data === undefined) return null;
  return <SwitchGroup title={title} labels={labels} value={data} onChange={changeValue} />;
}
