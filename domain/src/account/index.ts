export {
  emailSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
  userSchema,
  type User,
} from './schemas';
