title: {fr: Fufu maïs-manioc, en: Maize and cassava fufu}
summary:
  fr: Le fufu de Kinshasa, où le maïs donne la tenue et le manioc la souplesse.
  en: Kinshasa’s fufu, in which maize gives the body and cassava the stretch.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball cream}
ingredients:
  - 180 g maize_flour
  - 180 g cassava_flour
  - 1.1 l water
steps:
  - fr: Délayez la farine de maïs dans l’eau, amenez à ébullition en tournant et laissez épaissir 10 min.
    en: Stir the maize flour into the water, keep stirring until it boils and let it thicken for 10 min.
  - fr: Couvrez de farine de manioc et écrasez le tout contre la paroi 6 min à feu doux, jusqu’à ne plus voir de farine sèche.
    en: Cover with the cassava flour and crush everything against the side of the pot for 6 min on low, until no dry flour shows.
  - fr: Faites rouler chaque part dans un bol humide.
    en: Roll each share around a damp bowl.
