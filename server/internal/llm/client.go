package llm

import (
	"context"
	"encoding/base64"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/sashabaranov/go-openai"
)

const maxResponseBytes = 1 << 20

// ClientConfig locates a server that implements the Chat Completions protocol.
type ClientConfig struct {
	BaseURL   string        `env:"LLM_BASE_URL,notEmpty"`
	ModelName string        `env:"LLM_MODEL,notEmpty"`
	APIKey    string        `env:"LLM_API_KEY"`
	Timeout   time.Duration `env:"LLM_TIMEOUT" envDefault:"2m"`
}

// Client is a Model behind the Chat Completions protocol. It makes one HTTP request for each call.
type Client struct {
	api    *openai.Client
	config ClientConfig
}

// NewClient makes no request.
func NewClient(config ClientConfig) *Client {
	apiConfig := openai.DefaultConfig(config.APIKey)
	apiConfig.BaseURL = config.BaseURL
	apiConfig.HTTPClient = &http.Client{Transport: sizeLimitedTransport{}}
	return &Client{api: openai.NewClientWithConfig(apiConfig), config: config}
}

// GenerateJSON implements Model. It sends no token limit, because servers disagree on the
// parameter's name; the timeout bounds the generation.
func (c *Client) GenerateJSON(ctx context.Context, request Request) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, c.config.Timeout)
	defer cancel()

	response, err := c.api.CreateChatCompletion(ctx, openai.ChatCompletionRequest{
		Model:    c.config.ModelName,
		Messages: []openai.ChatCompletionMessage{buildSystemMessage(request), buildUserMessage(request)},
		ResponseFormat: &openai.ChatCompletionResponseFormat{
			Type: openai.ChatCompletionResponseFormatTypeJSONSchema,
			JSONSchema: &openai.ChatCompletionResponseFormatJSONSchema{
				Name: request.OutputName, Schema: request.OutputSchema, Strict: true,
			},
		},
	})
	if err != nil {
		return "", translateError(err)
	}
	return getContent(response)
}

// buildSystemMessage repeats the schema, since some servers enforce it without showing it to the model.
func buildSystemMessage(request Request) openai.ChatCompletionMessage {
	return openai.ChatCompletionMessage{
		Role: openai.ChatMessageRoleSystem,
		Content: request.Instructions +
			"\nAnswer with one JSON object and nothing else. Its schema:\n" + string(request.OutputSchema),
	}
}

func buildUserMessage(request Request) openai.ChatCompletionMessage {
	parts := []openai.ChatMessagePart{{Type: openai.ChatMessagePartTypeText, Text: string(request.Input)}}
	for _, image := range request.JPEGImages {
		parts = append(parts, openai.ChatMessagePart{
			Type:     openai.ChatMessagePartTypeImageURL,
			ImageURL: &openai.ChatMessageImageURL{URL: "data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(image)},
		})
	}
	return openai.ChatCompletionMessage{Role: openai.ChatMessageRoleUser, MultiContent: parts}
}

// translateError drops the body of an error response, which may quote the member's text.
func translateError(err error) error {
	if errors.Is(err, context.DeadlineExceeded) {
		return ErrTimeout
	}
	if apiError, isAPIError := errors.AsType[*openai.APIError](err); isAPIError {
		return fmt.Errorf("model server returned status %d, error type %q", apiError.HTTPStatusCode, apiError.Type)
	}
	if requestError, isRequestError := errors.AsType[*openai.RequestError](err); isRequestError {
		return fmt.Errorf("model server returned status %d", requestError.HTTPStatusCode)
	}
	return fmt.Errorf("call model server: %w", err)
}

func getContent(response openai.ChatCompletionResponse) (string, error) {
	if len(response.Choices) == 0 {
		return "", fmt.Errorf("%w: choices is empty", ErrInvalidResponse)
	}
	choice := response.Choices[0]
	switch {
	case choice.Message.Refusal != "" || choice.FinishReason == openai.FinishReasonContentFilter:
		return "", ErrRefused
	case choice.FinishReason == openai.FinishReasonLength:
		return "", fmt.Errorf("%w: finish_reason is length", ErrInvalidResponse)
	case strings.TrimSpace(choice.Message.Content) == "":
		return "", fmt.Errorf("%w: content is empty", ErrInvalidResponse)
	}
	return choice.Message.Content, nil
}

// sizeLimitedTransport fails the read of a response body past maxResponseBytes.
type sizeLimitedTransport struct{}

func (sizeLimitedTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := http.DefaultTransport.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	response.Body = http.MaxBytesReader(nil, response.Body, maxResponseBytes)
	return response, nil
}
