title: {fr: Composé, en: Composé}
summary:
  fr: Assiette froide de pâtes, de macédoine et de crudités, assemblée à midi dans les gargotes.
  en: A cold plate of pasta, diced vegetables and salad, put together at noon in street eateries.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 0
art: {vessel: enamel, plating: crown, base: macaroni, toppings: [egg, carrot, potato, green_beans]}
ingredients:
  - 220 g macaroni
  - 2 potato
  - 3 carrot
  - 120 g green_beans
  - 4 egg
  - 3 tbsp mayonnaise
  - 2 tbsp vinegar
  - 2 spring_onion
  - salt
steps:
  - fr: Coupez en dés les pommes de terre, les haricots verts et le tiers des carottes et cuisez-les 12 min à l’eau salée, avec les œufs.
    en: Dice the potatoes, green beans and a third of the carrots and boil them in salted water for 12 min, along with the eggs.
  - fr: Pendant ce temps, cuisez les macaronis 9 min. Refroidissez le tout sous le robinet.
    en: Meanwhile, boil the macaroni for 9 min. Cool everything under the tap.
  - fr: Liez les légumes cuits à la mayonnaise. Râpez les autres carottes et assaisonnez-les, comme les pâtes, de vinaigre et d’oignons verts.
    en: Bind the cooked vegetables with the mayonnaise. Grate the other carrots and dress them, like the pasta, with the vinegar and spring onions.
  - fr: Disposez en petits tas voisins et surmontez des œufs en quartiers.
    en: Arrange in neighbouring heaps and top with the quartered eggs.
