title: {fr: Tô de sorgho, en: Sorghum tô}
summary:
  fr: Le tô brun rosé des villages, plus rustique que celui de maïs.
  en: The pinkish-brown tô of the villages, earthier than the maize kind.
type: side
servings: 4
minutes: 40
frequency: everyday
keeps: 1
art: {vessel: calabash, plating: beside, base: ball tan}
ingredients:
  - 360 g sorghum_flour
  - 1.4 l water
steps:
  - fr: Tamisez la farine de sorgho. Mêlez-en un tiers à l’eau froide et chauffez en remuant, puis laissez bouillonner 8 min.
    en: Sift the sorghum flour. Mix a third of it into the cold water and heat, stirring, then let it bubble for 8 min.
  - fr: Réservez un bol de cette bouillie. Battez le reste de farine dans la marmite, assouplissez avec la bouillie réservée et cuisez 12 min à petit feu.
    en: Keep back a bowl of this gruel. Beat the remaining flour into the pot, loosen with the reserved gruel and cook on a low flame for 12 min.
  - fr: Versez dans un plat rincé à l’eau froide ; le tô se tient au bout de 10 min.
    en: Pour into a dish rinsed in cold water; the tô holds its shape after 10 min.
