package support

import (
	"regexp"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestArticles_LinkOnlyToExistingArticles(t *testing.T) {
	articles, err := loadArticles(articleFiles)
	require.NoError(t, err)
	var paths []string
	var allText string
	for _, article := range articles {
		paths = append(paths, "/help/"+article.ID)
		allText += article.BodyMarkdown
	}

	links := regexp.MustCompile(`\]\((/[^)]*)\)`).FindAllStringSubmatch(allText, -1)

	require.NotEmpty(t, links)
	for _, link := range links {
		assert.Contains(t, paths, link[1])
	}
}

func TestLoadArticles_RefusesFileWithoutTitle(t *testing.T) {
	_, err := loadArticles(fstest.MapFS{"articles/01_vault_uploads.md": {Data: []byte("Text")}})

	assert.EqualError(t, err, `first line of articles/01_vault_uploads.md must be a level-1 heading, got "Text"`)
}
