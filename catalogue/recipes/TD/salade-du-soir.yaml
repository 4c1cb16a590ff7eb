title: {fr: Salade de crudités à l’avocat, en: Mixed salad with avocado}
summary:
  fr: Laitue, avocat et crudités à la vinaigrette, avec du pain, pour la saison fraîche, quand les marchés de N’Djamena en regorgent.
  en: Lettuce, avocado and raw vegetables in vinaigrette, with bread, for the cool season, when N’Djamena’s markets are full of salad.
type: main
meals: [dinner]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
starch: {side: sn-pain, dish: {fr: Salade de crudités à l’avocat, en: Mixed salad with avocado}, alternatives: [et-dabo]}
art: {vessel: enamel, plating: pool, base: salad, toppings: [avocado, tomato, cucumber]}
ingredients:
  - 1 lettuce
  - 4 tomato
  - 1 cucumber
  - 2 carrot
  - 2 avocado
  - 3 tbsp peanut_oil
  - 2 tbsp vinegar
  - 400 g baguette for_starch
  - salt
steps:
  - fr: Lavez la laitue feuille par feuille à l’eau potable, égouttez-la bien et déchirez-la sur un grand plateau.
    en: Wash the lettuce leaf by leaf in drinking water, drain it well and tear it onto a large tray.
  - fr: Pelez et râpez les carottes. Tranchez les tomates, le concombre et la chair des avocats, et disposez le tout sur la laitue.
    en: Peel and grate the carrots. Slice the tomatoes, cucumber and avocado flesh, and lay everything over the lettuce.
  - fr: Battez le vinaigre avec du sel, puis avec l’huile. Versez sur la salade au dernier moment, pour qu’elle reste croquante.
    en: Whisk the vinegar with salt, then with the oil. Pour it over the salad at the last moment, so that it stays crisp.
  - fr: Rompez la baguette et posez les morceaux autour du plateau.
    en: Break up the baguette and set the pieces round the tray.
    for_starch: true
