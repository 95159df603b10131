export { SetPasswordScreen as default } from '@/features/account'
