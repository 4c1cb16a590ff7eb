title: {fr: Boule de sorgho, en: Sorghum boule}
aliases: [boule de béré-béré]
summary:
  fr: La boule brun-rouge de sorgho, celle des campagnes du Tchad et du Nord-Cameroun.
  en: The red-brown sorghum ball of rural Chad and northern Cameroon.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: calabash, plating: beside, base: ball brown}
ingredients:
  - 350 g sorghum_flour
  - 1 l water
steps:
  - fr: Tamisez la farine de sorgho et fouettez-en une poignée dans l’eau qui commence à frémir.
    en: Sift the sorghum flour and whisk a handful into the water as it begins to simmer.
  - fr: À l’ébullition, versez tout le reste et brassez 10 min avec force. Couvrez et laissez encore 5 min à tout petit feu.
    en: At the boil, pour in all the rest and churn hard for 10 min. Cover and leave for 5 min more on the lowest flame.
  - fr: Moulez en demi-sphère dans un saladier passé sous l’eau.
    en: Mould into a dome in a mixing bowl rinsed with water.
