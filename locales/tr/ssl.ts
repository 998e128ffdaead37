import type english from '../en/ssl';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
