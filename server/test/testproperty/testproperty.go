// Package testproperty makes a package's property tests repeatable.
package testproperty

import (
	"flag"
	"log"
	"testing"
)

// RunWithFixedSeed is the body of a TestMain. Pass -rapid.seed to try another seed.
func RunWithFixedSeed(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		log.Fatal(err)
	}
	m.Run()
}
