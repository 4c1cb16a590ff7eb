title: {fr: Salade macédoine, en: Algerian macédoine salad}
aliases: [hors-d’œuvre algérien, سلاطة ماسيدوان]
summary:
  fr: Riz, légumes en dés, thon et œufs à la mayonnaise, le grand plat froid des noces et des soirs d’été.
  en: Rice, diced vegetables, tuna and eggs with mayonnaise, the big cold platter of weddings and summer evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
occasions: [ceremony]
keeps: 1
art: {vessel: clay, plating: crown, base: rice cream, toppings: [egg, carrot, green_beans, olive black]}
ingredients:
  - 180 g rice
  - 3 potato | en petits dés | finely diced
  - 2 carrot | en petits dés | finely diced
  - 150 g green_beans | coupés court | cut short
  - 3 egg
  - 1 tin tinned_tuna
  - 3 tbsp mayonnaise
  - 1 tbsp vinegar
  - 12 black_olives optional
  - salt
steps:
  - fr: Faites bouillir le riz 12 min dans une casserole d’eau salée.
    en: Boil the rice for 12 min in a pan of salted water.
  - fr: Pendant ce temps, cuisez 10 min dans une autre les pommes de terre, les carottes, les haricots verts et les œufs lavés.
    en: Meanwhile, in another, cook the potatoes, carrots, green beans and washed eggs for 10 min.
  - fr: Refroidissez le tout sous le robinet et égouttez à fond. Liez riz et légumes avec la mayonnaise et le vinaigre.
    en: Cool everything under the tap and drain thoroughly. Bind the rice and vegetables with the mayonnaise and vinegar.
  - fr: Décorez de thon émietté, d’œufs en quartiers et d’olives.
    en: Decorate with the flaked tuna, quartered eggs and olives.
