export { CaptureTab as default } from '@/features/documents'
