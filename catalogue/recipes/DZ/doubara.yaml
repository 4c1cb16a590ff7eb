title: {fr: Doubara, en: Doubara}
aliases: [dobara, doubara de Biskra, دوبارة]
summary:
  fr: Pois chiches et fèves bouillants assaisonnés à cru dans le bol, le repas populaire et très pimenté de Biskra.
  en: Steaming chickpeas and broad beans dressed in the bowl with raw seasonings, Biskra’s fiery everyday meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: regional
keeps: 1
starch: {side: dz-baguette, dish: {fr: Doubara, en: Doubara}, alternatives: [dz-kesra-nature, ma-pain-rond]}
art: {vessel: bowl, plating: pool, sauce: beans red gold, toppings: [chickpeas, tomato, chilli green, olive green], finish: herbs}
ingredients:
  - 2 tin tinned_chickpeas
  - 1 tin tinned_fava_beans
  - 3 tomato
  - 3 clove garlic
  - 2 green_chilli
  - 1 tbsp harissa
  - 2 tsp cumin
  - 1 lemon
  - 3 tbsp olive_oil
  - 0.5 bunch parsley
  - 200 g baguette for_starch
  - salt
steps:
  - fr: Rincez les pois chiches et les fèves, couvrez-les d’eau et laissez-les frémir 12 min pour qu’ils soient très tendres.
    en: Rinse the chickpeas and fava beans, cover with water and simmer for 12 min, until very soft.
  - fr: Pendant ce temps, râpez les tomates et l’ail, hachez les piments et mélangez avec la harissa, le cumin, le jus du citron et du sel.
    en: Meanwhile, grate the tomatoes and garlic, chop the chillies and mix with the harissa, cumin, lemon juice and salt.
  - fr: Répartissez les légumes secs dans des bols avec un peu de leur eau et versez la sauce crue dessus.
    en: Share the pulses between bowls with a little of their water and spoon the raw sauce over them.
  - fr: Finissez par l’huile d’olive et le persil haché.
    en: Finish with the olive oil and chopped parsley.
  - fr: Posez un morceau de baguette près de chaque bol.
    en: Set a piece of the baguette beside each bowl.
    for_starch: true
