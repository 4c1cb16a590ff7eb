title: {fr: Kawunga, en: Kawunga}
aliases: [akawunga, ubugali bw’ibigori, ubugari bw’ibigori, pâte de maïs]
summary:
  fr: La pâte de maïs des Grands Lacs, servie à midi avec haricots, feuilles ou petits poissons.
  en: The maize meal of the Great Lakes, served at midday with beans, greens or small fish.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
same_as: ke-ugali
art: {vessel: clay, plating: pool, base: ball cream}
ingredients:
  - 1 l water
  - 360 g maize_flour
steps:
  - fr: Délayez une poignée de farine de maïs dans l’eau encore froide et amenez à ébullition en remuant.
    en: Stir a handful of the maize flour into the water while still cold and keep stirring until it boils.
  - fr: "Incorporez le reste en pluie, puis retournez et écrasez la masse 7 min à feu moyen : elle doit se décoller du fond."
    en: "Sprinkle in the rest, then fold and crush the mass for 7 min over medium heat: it should come away from the bottom."
  - fr: Laissez-la finir 8 min sous un couvercle, à petit feu, et démoulez-la sur un plat.
    en: Let it finish under a lid for 8 min on a low flame and unmould it onto a dish.
