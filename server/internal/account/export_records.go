package account

import (
	"archive/zip"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strings"

	"gorm.io/gorm"
)

// recordBatchSize bounds the rows in memory. No database connection is held while a batch is written.
const recordBatchSize = 500

var snakeCaseSeparatorPattern = regexp.MustCompile(`_.`)

// record is one object of a JSON file.
type record map[string]any

func (s *Service) writeDataset(ctx context.Context, archive *zip.Writer, source dataset, userID string) error {
	var keys []string
	if err := source.buildQuery(s.db.Read(ctx), userID).Pluck(source.keyColumn, &keys).Error; err != nil {
		return err
	}
	array, err := s.createJSONEntry(archive, source.fileName)
	if err != nil {
		return err
	}
	for batchKeys := range slices.Chunk(keys, recordBatchSize) {
		query := source.buildQuery(s.db.Read(ctx), userID).Select(source.columns).Where(source.keyColumn+" IN ?", batchKeys)
		records, err := readRecords(query, source.jsonColumns)
		if err != nil {
			return err
		}
		if err := array.appendRecords(records); err != nil {
			return err
		}
	}
	return array.close()
}

func readRecords(query *gorm.DB, jsonColumns []string) ([]record, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	columns, err := rows.Columns()
	if err != nil {
		return nil, err
	}

	values := make([]any, len(columns))
	targets := make([]any, len(columns))
	fieldNames := make([]string, len(columns))
	for index, column := range columns {
		targets[index], fieldNames[index] = &values[index], toCamelCase(column)
	}

	var records []record
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return nil, err
		}
		fields := record{}
		for index, value := range values {
			if text, isText := value.(string); isText && slices.Contains(jsonColumns, columns[index]) {
				value = json.RawMessage(text)
			}
			fields[fieldNames[index]] = value
		}
		records = append(records, fields)
	}
	return records, rows.Err()
}

func toCamelCase(column string) string {
	return snakeCaseSeparatorPattern.ReplaceAllStringFunc(column, func(match string) string {
		return strings.ToUpper(match[1:])
	})
}

// jsonArrayWriter writes an indented JSON array piece by piece.
type jsonArrayWriter struct {
	output    io.Writer
	separator string
}

func (s *Service) createJSONEntry(archive *zip.Writer, path string) (*jsonArrayWriter, error) {
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: path, Method: zip.Deflate, Modified: s.clock.Now().UTC()})
	if err != nil {
		return nil, err
	}
	_, err = io.WriteString(entry, "[")
	return &jsonArrayWriter{output: entry}, err
}

func (w *jsonArrayWriter) appendRecords(records []record) error {
	for _, fields := range records {
		encoded, err := json.MarshalIndent(fields, "  ", "  ")
		if err != nil {
			return err
		}
		if _, err := fmt.Fprintf(w.output, "%s\n  %s", w.separator, encoded); err != nil {
			return err
		}
		w.separator = ","
	}
	return nil
}

func (w *jsonArrayWriter) close() error {
	_, err := io.WriteString(w.output, "\n]\n")
	return err
}
