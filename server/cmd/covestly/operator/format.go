package operator

import (
	"fmt"
	"strconv"
	"strings"
	"time"
	"unicode"

	"covestly/internal/database"
	"covestly/internal/moderation"
	"covestly/internal/user"
)

const labelWidth = 13

// entry is one record of the output.
type entry struct {
	heading string
	fields  []moderation.Field
}

// addField skips an empty value.
func (e *entry) addField(name, value string) {
	if value != "" {
		e.fields = append(e.fields, moderation.Field{Name: name, Value: value})
	}
}

// String starts every line of a value with a bar, so a value cannot imitate a label or a heading.
func (e entry) String() string {
	var text strings.Builder
	text.WriteString(escapeLine(e.heading) + "\n")
	for _, field := range e.fields {
		label := field.Name
		for line := range strings.SplitSeq(field.Value, "\n") {
			fmt.Fprintf(&text, "  %-*s | %s\n", labelWidth, label, escapeLine(line))
			label = ""
		}
	}
	return text.String()
}

// escapeLine writes each character that could control a terminal or reorder text as a Go escape.
func escapeLine(line string) string {
	var escaped strings.Builder
	for _, character := range line {
		if unicode.IsGraphic(character) {
			escaped.WriteRune(character)
		} else {
			escaped.WriteString(strings.Trim(strconv.QuoteRuneToASCII(character), "'"))
		}
	}
	return escaped.String()
}

func formatPage[T any](page database.Page[T], pluralNoun string, describeItem func(T) entry) string {
	if len(page.Items) == 0 {
		return "No " + pluralNoun + ".\n"
	}
	blocks := make([]string, 0, len(page.Items)+1)
	for _, item := range page.Items {
		blocks = append(blocks, describeItem(item).String())
	}
	if page.NextCursor != "" {
		blocks = append(blocks, "For more, add --cursor "+page.NextCursor+"\n")
	}
	return strings.Join(blocks, "\n")
}

func formatTime(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	return instant.UTC().Format(time.RFC3339)
}

func formatTarget(target moderation.Target) string {
	return string(target.TargetType) + " " + target.TargetID
}

func formatMember(member *user.Summary) string {
	if member == nil {
		return "(deleted account)"
	}
	return "@" + member.Handle + " " + member.ID
}
