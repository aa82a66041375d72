package test

import (
	"bytes"
	"io"
	"net/http"
	"regexp"
	"strconv"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	// poolGrowthCount is how many goroutines or file descriptors the connection pools may still add after the warm-up.
	poolGrowthCount = 12
	// minSoakRoundCount makes one leak in each round exceed poolGrowthCount.
	minSoakRoundCount    = 2 * poolGrowthCount
	minWarmUpRoundCount  = 3
	maxMemoryGrowthBytes = 32 << 20
)

type resourceUsage struct {
	goroutineCount, fileCount, residentBytes, heapGoalBytes int
}

func (p *serverProcess) readResourceUsage() resourceUsage {
	p.t.Helper()
	p.httpClient.CloseIdleConnections()
	metrics := p.scrapeMetrics()

	getMetric := func(name string) int {
		value, err := strconv.ParseFloat(regexp.MustCompile(`(?m)^` + name + ` (.+)$`).FindStringSubmatch(metrics)[1], 64)
		require.NoError(p.t, err)
		return int(value)
	}
	return resourceUsage{
		goroutineCount: getMetric("go_goroutines"),
		fileCount:      getMetric("process_open_fds"),
		residentBytes:  getMetric("process_resident_memory_bytes"),
		heapGoalBytes:  getMetric("go_memstats_next_gc_bytes"),
	}
}

// runSoakRound takes two members from sign-up to deletion, through every part that holds a resource.
func (p *serverProcess) runSoakRound() {
	p.t.Helper()
	chat := p.createDirectChat()
	alex := chat.alex
	planID := alex.createPlan(buildSavings()).ID
	valuationID := alex.createValuation(object{"photoKeys": []string{alex.uploadPhoto("valuation_photo")}}).ID
	chat.marcus.registerDevice()
	for range 5 {
		chat.requireDelivery("Hello")
	}

	key := alex.uploadFile("document", createRandomPDF(100<<10)).Key
	alex.createDocument(object{"fileKey": key})
	p.downloadFile(alex.getFileURL(key))
	alex.downloadTaxPackage()
	alex.downloadExport()
	_, err := alex.tryUpload("document", io.MultiReader(bytes.NewReader(createRandomPDF(100<<10)), iotest.ErrReader(io.ErrClosedPipe)))
	require.Error(p.t, err)
	p.requestPasswordReset(alex.email).requireStatus(http.StatusAccepted)
	alex.waitForPlan(planID)
	alex.waitForValuation(valuationID)

	// The client drops one socket, and the server closes the other.
	require.NoError(p.t, chat.marcus.socket.connection.Close())
	chat.marcus.deleteAccount()
	alex.deleteAccount()
	require.NoError(p.t, alex.socket.connection.Close())
}

func (p *serverProcess) runSoakRounds(minRoundCount int, minDuration time.Duration) (roundCount int) {
	p.t.Helper()
	for startedAt := time.Now(); roundCount < minRoundCount || time.Since(startedAt) < minDuration; roundCount++ {
		p.runSoakRound()
	}
	return roundCount
}

func TestFault_SoakLeaksNothing(t *testing.T) {
	t.Parallel()
	server := startProcess(t)
	server.runSoakRounds(minWarmUpRoundCount, soakDuration/20)
	before := server.readResourceUsage()

	roundCount := server.runSoakRounds(minSoakRoundCount, soakDuration)

	var after resourceUsage
	defer func() { t.Logf("%d rounds: before %+v, after %+v", roundCount, before, after) }()
	waitUntil(t, func() bool {
		after = server.readResourceUsage()
		return after.goroutineCount <= before.goroutineCount+poolGrowthCount && after.fileCount <= before.fileCount+poolGrowthCount
	})
	assert.Less(t, after.residentBytes, before.residentBytes+maxMemoryGrowthBytes)
	assert.NotContains(t, server.logs.String(), `"level":"ERROR"`)
}
