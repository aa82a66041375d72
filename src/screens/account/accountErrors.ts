import type { ErrorMessages } from '../../services/apiError';

export const PASSWORD_ERROR_MESSAGES: ErrorMessages = {
  incorrect_password: 'That isn’t your current password.',
};
