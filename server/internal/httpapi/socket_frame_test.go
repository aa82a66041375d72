package httpapi

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"covestly/internal/apperror"
	"covestly/internal/openapi"
	"covestly/internal/validation"
)

func FuzzDecodeClientFrame(f *testing.F) {
	const conversationID = `"conversationId":"0198c5a2-7b1e-7c3d-9f10-3a5b7c9d1e2f"`
	for _, seed := range []string{
		`{"type":"auth","data":{"accessToken":"a.b.c"}}`,
		`{"type":"message.send","data":{` + conversationID + `,"clientId":"c1","text":"e\u0301\r\n\ud83d"}}`,
		`{"type":"message.send","data":{` + conversationID + `,"clientId":"c1","text":"a","clientid":""}}`,
		`{"type":"read","data":{` + conversationID + `,"sequenceNumber":1e30}}`,
		`{"type":"typing","data":{` + conversationID + `}}`,
		`{"type":"ping"}`,
		`{"type":"read","data":null}`,
		"\xff",
	} {
		f.Add([]byte(seed))
	}
	specification, err := openapi.GetSpec()
	require.NoError(f, err)
	validator := validation.NewValidator(specification)

	f.Fuzz(func(t *testing.T, frame []byte) {
		request, err := decodeClientFrame(validator, frame)
		if err != nil {
			require.ErrorIs(t, err, apperror.ErrValidation)
			require.Nil(t, request)
			return
		}
		switch request := request.(type) {
		case *openapi.SendMessageRequest:
			text := fromOptional(request.Text)
			require.NotEmpty(t, request.ClientID)
			require.True(t, utf8.ValidString(text))
			require.LessOrEqual(t, utf8.RuneCountInString(text), 4000)
		case *openapi.MarkReadRequest:
			require.GreaterOrEqual(t, request.SequenceNumber, int64(0))
		default:
			require.NotNil(t, request)
		}
	})
}
