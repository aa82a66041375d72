package admin

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"covestly/internal/database"
	"covestly/internal/moderation"
)

const requestTimeout = time.Minute

// Client calls the admin API. A refusal is returned as an error with the server's message.
type Client struct {
	endpoint   Endpoint
	httpClient *http.Client
}

// NewClient returns a client of the server that runs on dataDirectory.
func NewClient(dataDirectory string) (*Client, error) {
	endpoint, err := ReadEndpoint(dataDirectory)
	if err != nil {
		return nil, err
	}
	httpClient := &http.Client{Timeout: requestTimeout, Transport: &http.Transport{DisableKeepAlives: true}}
	return &Client{endpoint: endpoint, httpClient: httpClient}, nil
}

// ListReports returns the open or the resolved reports, oldest first.
func (c *Client) ListReports(ctx context.Context, isResolved bool, page database.PageRequest) (database.Page[moderation.Report], error) {
	path := "/reports?" + encodePage(page) + "&resolved=" + strconv.FormatBool(isResolved)
	return getJSON[database.Page[moderation.Report]](ctx, c, path)
}

// GetReport returns one report.
func (c *Client) GetReport(ctx context.Context, reportID string) (moderation.Report, error) {
	return getJSON[moderation.Report](ctx, c, "/reports/"+url.PathEscape(reportID))
}

// ReadReportFile returns the decrypted content of a report's file.
func (c *Client) ReadReportFile(ctx context.Context, reportID, key string) ([]byte, error) {
	return c.sendRequest(ctx, http.MethodGet, "/reports/"+url.PathEscape(reportID)+"/files/"+url.PathEscape(key), nil)
}

// ListTickets returns the support tickets, newest first.
func (c *Client) ListTickets(ctx context.Context, page database.PageRequest) (database.Page[Ticket], error) {
	return getJSON[database.Page[Ticket]](ctx, c, "/tickets?"+encodePage(page))
}

// ListActions returns the recorded actions, newest first.
func (c *Client) ListActions(ctx context.Context, page database.PageRequest) (database.Page[moderation.Action], error) {
	return getJSON[database.Page[moderation.Action]](ctx, c, "/actions?"+encodePage(page))
}

// ApplyAction makes the server take and record an action.
func (c *Client) ApplyAction(ctx context.Context, action ActionRequest) error {
	body, err := json.Marshal(action)
	if err != nil {
		return err
	}
	_, err = c.sendRequest(ctx, http.MethodPost, "/actions", body)
	return err
}

func getJSON[T any](ctx context.Context, client *Client, path string) (T, error) {
	var result T
	content, err := client.sendRequest(ctx, http.MethodGet, path, nil)
	if err == nil {
		err = json.Unmarshal(content, &result)
	}
	return result, err
}

func (c *Client) sendRequest(ctx context.Context, method, path string, body []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, "http://"+c.endpoint.Address+path, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Authorization", "Bearer "+c.endpoint.Token)
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("no answer from the server's admin address %s: %w", c.endpoint.Address, err)
	}
	defer response.Body.Close()

	content, err := io.ReadAll(response.Body)
	if err != nil || response.StatusCode < http.StatusBadRequest {
		return content, err
	}
	var problem struct{ Detail string }
	if err := json.Unmarshal(content, &problem); err != nil {
		return nil, fmt.Errorf("admin address %s answered with status %d", c.endpoint.Address, response.StatusCode)
	}
	return nil, errors.New(problem.Detail)
}

func encodePage(page database.PageRequest) string {
	return url.Values{"cursor": {page.Cursor}, "limit": {strconv.Itoa(page.Limit)}}.Encode()
}
