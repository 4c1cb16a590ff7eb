title: {fr: Djindjan, en: Djindjan}
aliases: [gingembre guinéen, jinjan]
summary:
  fr: Jus de gingembre fort, au girofle et à l’orange, servi à toutes les cérémonies guinéennes.
  en: A strong ginger drink with clove and orange, served at every Guinean ceremony.
type: drink
servings: 6
minutes: 135
frequency: everyday
occasions: [iftar, ceremony]
keeps: 3
freezes: true
art: {vessel: glass, plating: pool, sauce: clear gold, toppings: [orange]}
ingredients:
  - 150 g ginger
  - 5 cloves
  - 1.3 l water
  - 3 orange
  - 1 lemon
  - 130 g sugar
steps:
  - fr: Pilez le gingembre brossé avec les clous de girofle, versez dessus l’eau bouillante et laissez reposer 1 h à couvert.
    en: Pound the scrubbed ginger with the cloves, pour on the boiling water and leave, covered, for 1 h.
  - fr: Filtrez dans un linge en le tordant, puis ajoutez le sucre et le jus des oranges et du citron.
    en: Strain through a cloth, wringing it out, then add the sugar and the juice of the oranges and lemon.
  - fr: Mettez en bouteille et refroidissez 1 h ; servez dans de petits verres.
    en: Bottle and chill for 1 h; serve in small glasses.
