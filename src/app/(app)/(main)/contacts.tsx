export { ContactPickerScreen as default } from '@/features/contacts/picker/contact-picker-screen';
