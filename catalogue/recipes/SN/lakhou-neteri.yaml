title: {fr: Lakh au neteri, en: Lakh with neteri sauce}
aliases: [lakhou neteri, lakh neuteri, lakh à l’arachide et au bouye]
summary:
  fr: Bouillie chaude de brisures de mil sous le neteri, la sauce sucrée d’arachide et de pain de singe, servie le matin.
  en: Hot millet grits under neteri, the sweet peanut and baobab sauce, served in the morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: sometimes
occasions: [eid_fitr]
keeps: 1
art: {vessel: bowl, plating: beside, base: porridge beige, sauce: smooth caramel, toppings: []}
ingredients:
  - 220 g millet_grits
  - 1.3 l water
  - 80 g peanut_paste
  - 40 g baobab_fruit_powder
  - 70 g sugar
  - 1 pinch salt
steps:
  - fr: Lavez les brisures de mil jusqu’à ce qu’il ne reste aucun sable au fond du récipient.
    en: Wash the millet grits until no sand settles in the bowl.
  - fr: Cuisez-les 25 min à feu doux dans les trois quarts de l’eau, salée, en remuant jusqu’à obtenir une masse épaisse.
    en: Cook them on low heat in three quarters of the water, salted, for 25 min, stirring to a thick mass.
  - fr: Pendant ce temps, travaillez la pâte d’arachide, la poudre de fruit de baobab et le sucre avec le reste de l’eau, tiède.
    en: Meanwhile, work the peanut paste, baobab fruit powder and sugar with the remaining water, warmed.
  - fr: Creusez le mil dans chaque bol et remplissez de sauce.
    en: Hollow the millet in each bowl and fill with sauce.
