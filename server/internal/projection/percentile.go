package projection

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
// It is Hoare's quickselect, which takes linear time. Sorting each year's balances would take
// longer than the rest of the simulation.
func selectByRank(values []float64, rank int) float64 {
	low, high := 0, len(values)-1
	for low < high {
		pivot := values[rank]
		left, right := low, high
		for left <= right {
			for values[left] < pivot {
				left++
			}
			for values[right] > pivot {
				right--
			}
			if left <= right {
				values[left], values[right] = values[right], values[left]
				left++
				right--
			}
		}
		if right < rank {
			low = left
		}
		if left > rank {
			high = right
		}
	}
	return values[rank]
}
