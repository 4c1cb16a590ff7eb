title: {fr: Thobwa, en: Thobwa}
summary:
  fr: Boisson granuleuse de maïs adoucie par le malt, servie par seaux aux mariages.
  en: A grainy maize drink sweetened by malt, served by the bucket at weddings.
type: drink
servings: 8
minutes: 175
frequency: everyday
occasions: [ceremony]
keeps: 3
advance:
  hours: 8
  fr: Faites bouillir la farine de maïs 20 min dans l’eau, laissez tiédir, mêlez-y la farine de mil et couvrez pour la nuit.
  en: Boil the maize flour in the water for 20 min, cool to warm, stir in the millet flour and cover for the night.
art: {vessel: calabash, plating: pool, sauce: frothy tan}
ingredients:
  - 180 g maize_flour | complète | wholegrain
  - 2.3 l water
  - 70 g millet_flour | de mil germé | from sprouted grain
  - 80 g sugar
steps:
  - fr: Remettez sur le feu la bouillie, que le malt a liquéfiée, et faites-la bouillir 25 min.
    en: Put the porridge, now thinned by the malt, back on the heat and boil for 25 min.
  - fr: Dissolvez-y le sucre, puis refroidissez rapidement et gardez 2 h au frais.
    en: Dissolve the sugar in it, then cool quickly and chill for 2 h.
  - fr: Faites tourner le gobelet en buvant pour attraper le dépôt.
    en: Swirl the cup as you drink to catch the sediment.
