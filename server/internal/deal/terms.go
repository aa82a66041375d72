package deal

import (
	"net/url"
	"strings"
	"time"
	"unicode"

	"covestly/internal/apperror"
	"covestly/internal/money"
	"covestly/internal/search"
)

// westernmostZone is the last time zone to reach each date.
var westernmostZone = time.FixedZone("UTC-12", -12*60*60)

// Terms are the fields that a poster writes. A zero value is an absent optional field.
type Terms struct {
	Title               string
	Sponsor             string
	Category            string
	Summary             string
	Relation            string
	MinimumAmount       money.Amount
	Currency            money.Currency
	TargetReturnPercent float64
	// ClosingDate has the layout time.DateOnly.
	ClosingDate    string
	Link           string
	AttachmentKey  string
	AttachmentName string
}

// parseTerms returns terms in their stored form, or a field error. The closing date of previous
// stays valid after it has passed.
func parseTerms(terms, previous Terms, now time.Time) (Terms, error) {
	var err error
	if terms.MinimumAmount, terms.Currency, err = parseMinimum(terms); err != nil {
		return Terms{}, err
	}
	if terms.ClosingDate != "" && terms.ClosingDate != previous.ClosingDate {
		if err := checkClosingDate(terms.ClosingDate, now); err != nil {
			return Terms{}, err
		}
	}
	if terms.Link != "" {
		if terms.Link, err = parseLink(terms.Link); err != nil {
			return Terms{}, err
		}
	}
	if terms.AttachmentKey == "" {
		terms.AttachmentName = ""
	} else if terms.AttachmentName == "" {
		return Terms{}, apperror.NewFieldError("attachmentName", apperror.FieldRequired, "attachmentName is required with attachmentKey")
	}
	return terms, nil
}

func parseMinimum(terms Terms) (money.Amount, money.Currency, error) {
	if terms.MinimumAmount == "" {
		return "", "", nil
	}
	if terms.Currency == "" {
		return "", "", apperror.NewFieldError("currency", apperror.FieldRequired, "currency is required with minimumAmount")
	}
	currency, err := money.ParseCurrency(string(terms.Currency))
	if err != nil {
		return "", "", err
	}
	amount, err := currency.ParseAmount("minimumAmount", string(terms.MinimumAmount))
	return amount, currency, err
}

// checkClosingDate refuses only a date that has passed in every time zone.
func checkClosingDate(closingDate string, now time.Time) error {
	if _, err := parseDate("closingDate", closingDate); err != nil {
		return err
	}
	if closingDate < now.In(westernmostZone).Format(time.DateOnly) {
		return apperror.NewFieldError("closingDate", apperror.FieldOutOfRange, "closingDate must not be in the past, got %s", closingDate)
	}
	return nil
}

func parseDate(field, text string) (time.Time, error) {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return time.Time{}, apperror.NewFieldError(field, apperror.FieldInvalid, "%s must be a calendar date, got %q", field, text)
	}
	return date, nil
}

// parseLink refuses user information, with which https://bank.example@other.example would show
// one host and open another. It returns the link with its scheme in lower case.
func parseLink(text string) (string, error) {
	link, err := url.Parse(text)
	if err != nil || link.Scheme != "https" || link.Hostname() == "" || link.User != nil || strings.ContainsFunc(text, unicode.IsSpace) {
		return "", apperror.NewFieldError("link", apperror.FieldInvalid,
			"link must be an https URL without whitespace or user information, got %.64q", text)
	}
	return link.Scheme + text[len(link.Scheme):], nil
}

func (t Terms) buildSearchText() string {
	return search.BuildText(t.Title, t.Sponsor, t.Summary)
}
