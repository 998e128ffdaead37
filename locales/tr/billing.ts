import type english from '../en/billing';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
