// Every lyric here is traditional and in the public domain, or was written for this project.

export const SHENANDOAH_LYRICS = `Oh Shenandoah,
I long to hear you
Away, you rolling river
Oh Shenandoah,
I long to hear you
Away, I'm bound away
Across the wide Missouri

Oh Shenandoah,
I love your daughter
Away, you rolling river
For her I'd cross
Your roaming water
Away, I'm bound away
Across the wide Missouri

'Tis seven years
Since last I saw you
Away, you rolling river
'Tis seven years
Since last I saw you
Away, I'm bound away
Across the wide Missouri`;

/** Chords on their own lines, above the words. */
export const WAYFARING_STRANGER_LYRICS = `Intro: Am  Dm  E7  Am

[Verse 1]
       Am
I am a poor wayfaring stranger
                   Dm                 Am
While traveling through this world of woe
               Am
Yet there's no sickness, toil or danger
               Dm      E7      Am
In that bright land to which I go

[Chorus]
          F               C
I'm going there to see my father
          F                E7
I'm going there no more to roam
         Am
I'm only going over Jordan
         Dm    E7   Am
I'm only going over home`;

/** Chords in brackets, inside the words. */
export const AMAZING_GRACE_LYRICS = `Verse 1:
A[G]mazing grace, how [C]sweet the [G]sound
That saved a wretch like [D]me
I [G]once was [G7]lost, but [C]now am [G]found
Was [Em]blind, but [D]now I [G]see

Verse 2:
'Twas [G]grace that taught my [C]heart to [G]fear
And grace my fears re[D]lieved
How [G]precious [G7]did that [C]grace ap[G]pear
The [Em]hour I [D]first be[G]lieved`;

/** An original lyric that uses `title` as its refrain. */
export function buildOriginalLyrics(title: string): string {
  const chorus = `[Chorus]\n${title}, carry me along\nOne more mile and one more song`;
  return [
    '[Verse 1]\nWe packed the van at half past two\nThe map was old, the strings were new\nThe radio gave out by nine\nSo we sang our way to the county line',
    chorus,
    '[Verse 2]\nThe chairs are up, the floor is swept\nThere goes a promise that we kept\nThe tip jar holds a dime and a key\nAnd that is pay enough for me',
    chorus,
  ].join('\n\n');
}
