title: {fr: Pâte de maïs, en: Maize dough}
aliases: [wô, pâte blanche]
summary:
  fr: La pâte blanche, wô en fon, que le sud du Bénin mange presque chaque soir.
  en: The white dough, wo in Fon, that southern Benin eats nearly every evening.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 340 g maize_flour
  - 1.2 l water
steps:
  - fr: Chauffez l’eau et troublez-la d’un quart de la farine de maïs, délayé à froid. Après 5 min d’ébullition, réservez-en une louche.
    en: Heat the water and cloud it with a quarter of the maize flour, first mixed cold. After 5 min of boiling, hold back a ladleful.
  - fr: Jetez-y le reste de la farine et tournez énergiquement 12 min à la palette, en détendant avec la louche réservée.
    en: Throw in the remaining flour and stir it briskly with a paddle for 12 min, easing it with the ladleful held back.
  - fr: Remplissez de petits bols mouillés et renversez-les au moment de manger.
    en: Fill small wet bowls and upend them when it is time to eat.
