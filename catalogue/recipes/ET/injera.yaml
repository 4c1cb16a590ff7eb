title: {fr: Injera, en: Injera}
aliases: [enjera, taita, biddeena]
summary:
  fr: La grande galette de teff fermenté, souple et acidulée, qui sert d’assiette et de couvert à chaque repas.
  en: The wide, soft, sour flatbread of fermented teff that is both plate and cutlery at every meal.
type: side
servings: 6
minutes: 170
frequency: everyday
keeps: 3
freezes: true
advance:
  hours: 72
  fr: Pétrissez la farine de teff avec la levure et les deux tiers de l’eau. Couvrez d’un doigt d’eau et laissez fermenter à température ambiante ; jetez tout en cas de moisissure.
  en: Knead the teff flour with the yeast and two thirds of the water. Top with a finger of water and ferment at room temperature; discard it all if mould appears.
art: {vessel: basket, plating: crown, base: flatbread, toppings: [roll beige]}
ingredients:
  - 500 g teff_flour
  - 1 pinch dried_yeast
  - 900 ml water
steps:
  - fr: Videz le liquide foncé qui surnage et remuez la pâte, qui doit sentir l’aigre.
    en: Pour off the dark liquid on top and stir the batter, which should smell sour.
  - fr: Portez le reste de l’eau à ébullition, fouettez-y un sixième de la pâte et laissez épaissir 3 min.
    en: Boil the remaining water, whisk in a sixth of the batter and let it thicken for 3 min.
  - fr: Laissez tiédir, reversez dans la pâte et allongez d’eau jusqu’à ce qu’elle coule en ruban. Laissez reposer 2 h à couvert, le temps qu’elle mousse.
    en: Cool until lukewarm, stir back into the batter and thin with water until it pours in a ribbon. Leave, covered, for 2 h, until foamy.
  - fr: Versez une louche en spirale, du bord vers le centre, dans une grande poêle antiadhésive bien chaude.
    en: Pour a ladleful in a spiral, from rim to centre, into a large, hot non-stick pan.
  - fr: Quand la surface est criblée de trous, laissez cuire à couvert 2 min sans retourner. Glissez sur un linge, recommencez et n’empilez qu’une fois froid.
    en: When the surface is full of holes, cook, covered, for 2 min without flipping. Slide onto a cloth, repeat, and stack only once cold.
