package projection

import "math"

// selectPercentiles reorders values. Selecting the median partitions them, so each other
// percentile is searched in one half.
func selectPercentiles(values []float64) Percentiles {
	medianRank := len(values) / 2
	median := selectByRank(values, medianRank)
	return Percentiles{
		P10: selectByRank(values[:medianRank], len(values)/10),
		P50: median,
		P90: selectByRank(values[medianRank:], len(values)*9/10-medianRank),
	}
}

// selectByRank returns the element that would be at index rank if values were sorted. It moves
// that element there, with no greater element before it and no smaller element after it.
//
// It is quickselect, which takes linear time. Sorting each year's balances would take longer than
// the rest of the simulation.
func selectByRank(values []float64, rank int) float64 {
	for {
		pivot := values[rank]
		lessCount := partitionBelow(values, pivot)
		if rank < lessCount {
			values = values[:lessCount]
			continue
		}
		lessOrEqualCount := lessCount + partitionBelow(values[lessCount:], math.Nextafter(pivot, math.Inf(1)))
		if rank < lessOrEqualCount {
			return pivot
		}
		values, rank = values[lessOrEqualCount:], rank-lessOrEqualCount
	}
}

// partitionBelow moves the elements that are less than limit to the front, and returns their count.
// It swaps unconditionally, because a branch on random values is mispredicted half the time.
func partitionBelow(values []float64, limit float64) int {
	count := 0
	for index, value := range values {
		values[index], values[count] = values[count], value
		increment := 0
		if value < limit {
			increment = 1
		}
		count += increment
	}
	return count
}
