title: {fr: Casse-croûte tunisien, en: Tunisian sandwich}
aliases: [kaskrout, sandwich tunisien, كسكروت تونسي]
summary:
  fr: Baguette à la harissa, au thon, aux câpres et au citron confit, le déjeuner que l’on mange debout.
  en: A baguette with harissa, tuna, capers and preserved lemon, the lunch eaten standing up.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 15
frequency: everyday
keeps: 0
goes_with: [tn-citronnade]
art: {vessel: board, plating: pile, toppings: [sandwich, olive black, chilli green]}
ingredients:
  - 1.5 baguette
  - 2 tin tinned_tuna
  - 4 tsp harissa optional
  - 2 tomato
  - 0.5 cucumber
  - 1 green_pepper
  - 0.5 preserved_lemon
  - 1 tbsp capers optional
  - 40 g black_olives optional | dénoyautées | pitted
  - 2 tbsp olive_oil
steps:
  - fr: Taillez en menus dés les tomates, le concombre, le poivron et le citron confit.
    en: Cut the tomatoes, cucumber, green pepper and preserved lemon into very small dice.
  - fr: Allongez la harissa de la moitié de l’huile et badigeonnez-en l’intérieur des baguettes ouvertes.
    en: Let down the harissa with half the oil and paint it inside the opened baguettes.
  - fr: Remplissez de légumes, puis de gros morceaux de thon, de câpres et d’olives. Finissez par le reste d’huile.
    en: Fill with the vegetables, then big flakes of tuna, the capers and olives. Finish with the rest of the oil.
