package file

import "gorm.io/gorm"

// ReplaceAttachment applies an edit to a record's optional file and returns the key to store. A nil
// requestedKey keeps currentKey, and an empty one removes the file. It returns the errors of Attach.
// A trigger on the record's table releases the previous file.
func ReplaceAttachment(tx *gorm.DB, uploaderID string, currentKey, requestedKey *string, purpose Purpose) (*string, error) {
	switch {
	case requestedKey == nil || (currentKey != nil && *currentKey == *requestedKey):
		return currentKey, nil
	case *requestedKey == "":
		return nil, nil
	default:
		_, err := Attach(tx, uploaderID, *requestedKey, purpose)
		return requestedKey, err
	}
}
