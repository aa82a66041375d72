// Command faultysocket is a small in-memory chat server for the app's tests. It speaks the socket
// protocol, and loses messages, acknowledgements and connections on request.
//
// It prints its base URL as the first line of standard output, and serves until standard input
// closes or it is signalled:
//
//	GET  /ws                         the socket; the access token is taken as the user id
//	GET  /conversations/{id}/changes the stored messages after afterRevision
//	POST /faults                     a JSON array of faults, one for each next message.send
//	POST /disconnect                 drops every connection
package main

import (
	"fmt"
	"io"
	"log"
	"net/http/httptest"
	"os"
)

func main() {
	server := httptest.NewServer(newChatServer().newHandler())
	defer server.Close()

	if _, err := fmt.Fprintln(os.Stdout, server.URL); err != nil {
		log.Printf("print server URL: %v", err)
		return
	}
	if _, err := io.Copy(io.Discard, os.Stdin); err != nil {
		log.Printf("read standard input: %v", err)
	}
}
