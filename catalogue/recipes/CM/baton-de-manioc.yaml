title: {fr: Bâton de manioc, en: Cassava sticks}
aliases: [bobolo]
summary:
  fr: Le bobolo du marché, vendu déjà cuit dans sa feuille, qu’il suffit de réchauffer.
  en: Bobolo from the market, sold already cooked in its leaf and needing only to be warmed.
type: side
servings: 4
minutes: 15
frequency: everyday
keeps: 3
freezes: true
art: {vessel: leaf, plating: beside, base: sticks cream}
ingredients:
  - 4 cassava_stick | achetés cuits, décongelés au besoin | bought cooked, thawed if frozen
  - 1 l water
steps:
  - fr: Mettez les bâtons de manioc, encore emballés, dans l’eau frémissante et laissez-les 10 min, le temps qu’ils redeviennent souples.
    en: Put the cassava sticks, still wrapped, into the simmering water and leave for 10 min, until they bend again.
  - fr: Égouttez, coupez la ficelle et déroulez les feuilles, qui ne se mangent pas.
    en: Drain, snip the string and unroll the leaves, which are not eaten.
