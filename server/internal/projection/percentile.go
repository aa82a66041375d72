package projection

// selectPercentile returns the element that would be at index len(values)*percent/100 if values
// were sorted, and reorders values. percent must be below 100.
//
// It is Hoare's quickselect, which takes linear time. Sorting each year's balances would take
// longer than the rest of the simulation.
func selectPercentile(values []float64, percent int) float64 {
	rank := len(values) * percent / 100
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
