title: {fr: Ftour beldi, en: Country breakfast}
aliases: [petit-déjeuner beldi, œufs au cumin, فطور بلدي]
summary:
  fr: Œuf frit à l’huile d’olive, cumin, jben et olives noires, l’assiette du matin de tous les cafés.
  en: Egg fried in olive oil with cumin, fresh cheese and black olives, every café’s morning plate.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
occasions: [suhoor]
keeps: 0
goes_with: [ma-the-menthe]
art: {vessel: enamel, plating: beside, base: loaf, toppings: [poached_egg, olive black, cheese white], finish: spice}
ingredients:
  - 4 egg
  - 3 tbsp olive_oil
  - 1 tsp cumin
  - 120 g fresh_cheese
  - 60 g black_olives optional
  - 320 g round_bread
  - salt
steps:
  - fr: Chauffez l’huile à feu moyen et laissez-y tiédir les olives 1 min.
    en: Heat the oil over medium heat and warm the olives in it for 1 min.
  - fr: Cassez les œufs à côté et cuisez-les 3 min en les arrosant, jusqu’à ce que les bords soient dorés et croustillants.
    en: Crack the eggs in beside them and cook for 3 min, basting, until the edges are golden and crisp.
  - fr: Assaisonnez de sel et de cumin et servez avec l’huile de la poêle, le fromage frais et le pain.
    en: Season with salt and the cumin and serve with the oil from the pan, the fresh cheese and the bread.
