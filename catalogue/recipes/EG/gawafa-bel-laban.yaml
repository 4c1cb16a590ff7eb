title: {fr: Gawafa bel laban, en: Gawafa bel laban}
aliases: [goyave au lait, جوافة باللبن]
summary:
  fr: Goyaves mixées au lait, le verre épais des bars à jus à la fin de l’été.
  en: Guavas blended with milk, the thick glassful of juice bars in late summer.
type: drink
servings: 4
minutes: 10
frequency: sometimes
keeps: 0
art: {vessel: glass, plating: pool, sauce: frothy cream, toppings: [fruit_cubes cream]}
ingredients:
  - 5 guava | bien mûres | fully ripe
  - 700 ml milk | glacé | ice-cold
  - 3 tbsp sugar
steps:
  - fr: Ôtez les extrémités des goyaves et coupez-les en quatre.
    en: Top and tail the guavas and quarter them.
  - fr: Mixez par à-coups 1 min avec le lait et le sucre, sans broyer les pépins.
    en: Pulse with the milk and sugar for 1 min, without grinding the seeds.
  - fr: Passez au chinois et buvez tout de suite.
    en: Push through a sieve and drink straight away.
