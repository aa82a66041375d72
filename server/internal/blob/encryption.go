package blob

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"filippo.io/age"
)

// keyCheckFileName names an empty encrypted file that only the store's own key decrypts.
const keyCheckFileName = "key-check.age"

// ErrWrongEncryptionKey reports that the stored files were encrypted with another key.
var ErrWrongEncryptionKey = errors.New("FILE_ENCRYPTION_KEY is not the key that encrypted the stored files; " +
	"the key is not part of the data directory or of a backup and must be kept separately")

// errMalformedEncryptionKey omits the parser's message, which can quote the key.
var errMalformedEncryptionKey = errors.New("FILE_ENCRYPTION_KEY must be an age identity (AGE-SECRET-KEY-1...), as printed by age-keygen")

func (s *Store) verifyEncryptionKey() error {
	path := filepath.Join(s.directory, keyCheckFileName)
	keyCheckFile, err := os.Open(path)
	if errors.Is(err, fs.ErrNotExist) {
		return s.createKeyCheckFile(path)
	}
	if err != nil {
		return fmt.Errorf("open key check file: %w", err)
	}
	defer keyCheckFile.Close()

	_, err = s.decryptFile(keyCheckFile)
	if _, isWrongKey := errors.AsType[*age.NoIdentityMatchError](err); isWrongKey {
		return ErrWrongEncryptionKey
	}
	if err != nil {
		return fmt.Errorf("decrypt key check file %s: %w", path, err)
	}
	return nil
}

// createKeyCheckFile renames a complete file into place, so a crash cannot leave a truncated one.
func (s *Store) createKeyCheckFile(path string) error {
	temporaryPath := path + ".tmp"
	if _, err := s.writeEncryptedFile(temporaryPath, strings.NewReader("")); err != nil {
		return fmt.Errorf("write key check file: %w", err)
	}
	if err := os.Rename(temporaryPath, path); err != nil {
		return fmt.Errorf("rename key check file: %w", err)
	}
	return SyncDirectory(s.directory)
}

func (s *Store) writeEncryptedFile(path string, content io.Reader) (sizeBytes int64, err error) {
	encryptedFile, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, fileMode)
	if err != nil {
		return 0, err
	}
	defer func() { err = errors.Join(err, encryptedFile.Close()) }()

	encrypter, err := age.Encrypt(freeSpaceWriter{encryptedFile, s.minFreeBytes}, s.identity.Recipient())
	if err != nil {
		return 0, err
	}
	if sizeBytes, err = io.Copy(encrypter, content); err != nil {
		return 0, err
	}
	if err := encrypter.Close(); err != nil {
		return 0, err
	}
	return sizeBytes, encryptedFile.Sync()
}

func (s *Store) decryptFile(encryptedFile *os.File) (*io.SectionReader, error) {
	info, err := encryptedFile.Stat()
	if err != nil {
		return nil, err
	}
	plaintext, sizeBytes, err := age.DecryptReaderAt(encryptedFile, info.Size(), s.identity)
	if err != nil {
		return nil, err
	}
	return io.NewSectionReader(plaintext, 0, sizeBytes), nil
}
