import type english from '../en/dashboard';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
