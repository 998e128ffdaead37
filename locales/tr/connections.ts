import type english from '../en/connections';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
