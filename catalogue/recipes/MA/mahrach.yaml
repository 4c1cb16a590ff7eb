title: {fr: Pain d’orge mahrach, en: Mahrach barley bread}
aliases: [khobz chaïr, mahrash, محراش, خبز الشعير]
summary:
  fr: Pain d’orge dense et craquelé, mangé le matin avec du fromage frais et de l’huile d’olive.
  en: A dense, cracked barley loaf, eaten in the morning with fresh cheese and olive oil.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 105
frequency: sometimes
keeps: 2
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: board, plating: beside, base: loaf tan, toppings: [cheese white]}
ingredients:
  - 230 g barley_flour
  - 180 g wheat_flour
  - 30 g barley_grits
  - 2 tsp dried_yeast
  - 1 tsp salt
  - 310 ml water | tiède | warm
  - 150 g fresh_cheese
  - 2 tbsp olive_oil
steps:
  - fr: Amalgamez la farine d’orge, la farine de blé, la levure, le sel et l’eau, et travaillez 8 min ; la pâte reste un peu collante.
    en: Bring together the barley flour, wheat flour, yeast, salt and water, and work for 8 min; the dough stays a little tacky.
  - fr: Roulez des boules dans la semoule d’orge et aplatissez-les en petites galettes épaisses.
    en: Roll balls of it in the barley grits and flatten into small thick rounds.
  - fr: Laissez lever 55 min, jusqu’à ce que la surface se fendille, puis enfournez 22 min à 220 °C (four préchauffé).
    en: Prove for 55 min, until the surface cracks, then bake in a preheated oven at 220 °C for 22 min.
  - fr: Laissez tiédir dans un linge et servez avec le fromage frais arrosé d’huile.
    en: Cool a little in a cloth and serve with the fresh cheese drizzled with the oil.
