package llm_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covestly/internal/llm"
)

func startModelServer(t *testing.T, handler http.HandlerFunc) llm.ClientConfig {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return llm.ClientConfig{BaseURL: server.URL + "/v1", ModelName: "test-model", APIKey: "test-key", Timeout: time.Minute}
}

func respondWith(statusCode int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(statusCode)
		_, _ = io.WriteString(writer, body)
	}
}

func buildCompletion(message, finishReason string) string {
	return fmt.Sprintf(`{"id":"chatcmpl-1","object":"chat.completion","created":1,"model":"test-model",
		"choices":[{"index":0,"message":%s,"finish_reason":%q}]}`, message, finishReason)
}

func generateJSON(t *testing.T, config llm.ClientConfig) (string, error) {
	t.Helper()
	return llm.NewClient(config).GenerateJSON(t.Context(), llm.Request{
		Instructions: "Value the asset.",
		Input:        json.RawMessage(`{"description":"A watch"}`),
		JPEGImages:   [][]byte{{0xFF, 0xD8, 0xFF}},
		OutputName:   "valuation",
		OutputSchema: json.RawMessage(`{"type":"object"}`),
	})
}

func TestGenerateJSON_SendsChatCompletionsRequest(t *testing.T) {
	config := startModelServer(t, func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		assert.Equal(t, "POST /v1/chat/completions", request.Method+" "+request.URL.Path)
		assert.Equal(t, "Bearer test-key", request.Header.Get("Authorization"))
		assert.JSONEq(t, `{
			"model": "test-model",
			"stream": false,
			"messages": [
				{"role": "system", "content": "Value the asset.\nAnswer with one JSON object and nothing else. Its schema:\n{\"type\":\"object\"}"},
				{"role": "user", "content": [
					{"type": "text", "text": "{\"description\":\"A watch\"}"},
					{"type": "image_url", "image_url": {"url": "data:image/jpeg;base64,/9j/"}}
				]}
			],
			"response_format": {"type": "json_schema", "json_schema": {"name": "valuation", "strict": true, "schema": {"type": "object"}}}
		}`, string(body))
		respondWith(http.StatusOK, buildCompletion(`{"role":"assistant","content":"{}"}`, "stop"))(writer, request)
	})

	_, err := generateJSON(t, config)

	require.NoError(t, err)
}

func TestGenerateJSON_ReturnsMessageContent(t *testing.T) {
	completion := buildCompletion(`{"role":"assistant","content":"{\"mid\":5}","refusal":null}`, "stop")

	content, err := generateJSON(t, startModelServer(t, respondWith(http.StatusOK, completion)))

	require.NoError(t, err)
	assert.JSONEq(t, `{"mid":5}`, content)
}

func TestGenerateJSON_ClassifiesUnusableCompletions(t *testing.T) {
	testCases := map[string]struct {
		body     string
		expected error
	}{
		"truncation":     {buildCompletion(`{"content":"{}"}`, "length"), llm.ErrInvalidResponse},
		"empty content":  {buildCompletion(`{"content":" "}`, "stop"), llm.ErrInvalidResponse},
		"no choices":     {`{"choices":[]}`, llm.ErrInvalidResponse},
		"refusal":        {buildCompletion(`{"content":null,"refusal":"I cannot help."}`, "stop"), llm.ErrRefused},
		"content filter": {buildCompletion(`{"content":null}`, "content_filter"), llm.ErrRefused},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := generateJSON(t, startModelServer(t, respondWith(http.StatusOK, testCase.body)))

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestGenerateJSON_FailsOnBodyThatIsNotJSON(t *testing.T) {
	_, err := generateJSON(t, startModelServer(t, respondWith(http.StatusOK, "<html>Sign in</html>")))

	assert.ErrorContains(t, err, "invalid character")
}

func TestGenerateJSON_ReportsErrorStatusWithoutBody(t *testing.T) {
	bodies := map[int]string{
		http.StatusTooManyRequests:    `{"error":{"message":"A watch","type":"rate_limit_error","param":null,"code":null}}`,
		http.StatusServiceUnavailable: "<html>A watch</html>",
	}
	for statusCode, body := range bodies {
		_, err := generateJSON(t, startModelServer(t, respondWith(statusCode, body)))

		require.ErrorContains(t, err, fmt.Sprintf("status %d", statusCode))
		assert.NotContains(t, err.Error(), "A watch")
	}
}

func TestGenerateJSON_DoesNotRetry(t *testing.T) {
	var requestCount atomic.Int32
	config := startModelServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		requestCount.Add(1)
		writer.WriteHeader(http.StatusServiceUnavailable)
	})

	_, err := generateJSON(t, config)

	require.Error(t, err)
	assert.EqualValues(t, 1, requestCount.Load())
}

func TestGenerateJSON_TimesOutWhenServerHangs(t *testing.T) {
	config := startModelServer(t, func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
	})
	config.Timeout = 20 * time.Millisecond

	_, err := generateJSON(t, config)

	assert.ErrorIs(t, err, llm.ErrTimeout)
}

func TestGenerateJSON_RejectsOversizedResponse(t *testing.T) {
	completion := buildCompletion(`{"content":"`+strings.Repeat("a", 2<<20)+`"}`, "stop")

	_, err := generateJSON(t, startModelServer(t, respondWith(http.StatusOK, completion)))

	var sizeError *http.MaxBytesError
	assert.ErrorAs(t, err, &sizeError)
}
