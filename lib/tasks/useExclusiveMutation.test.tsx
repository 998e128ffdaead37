import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { useExclusiveMutation } from './useExclusiveMutation';

function renderMutation(mutationFn) {
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } });
  const wrapper = (props) => <QueryClientProvider client={client} {...props} />;
  return renderHook(() => useExclusiveMutation({ mutationFn }), { wrapper }).result;
}

it('ignores a second call that comes before the next render', async () => {
  const save = jest.fn().mockResolvedValue('saved');
  const mutation = renderMutation(save);
  mutation.current.mutate();
  mutation.current.mutate();
  await waitFor(() => expect(mutation.current.data).toBe('saved'));
  expect(save).toHaveBeenCalledTimes(1);
});

it('accepts a new call after a failure', async () => {
  const save = jest
    .fn()
    .mockRejectedValueOnce(new Error('Test failure.'))
    .mockResolvedValue('saved');
  const mutation = renderMutation(save);
  mutation.current.mutate();
  await waitFor(() => expect(mutation.current.isError).toBe(true));
  mutation.current.mutate();
  await waitFor(() => expect(mutation.current.data).toBe('saved'));
});
