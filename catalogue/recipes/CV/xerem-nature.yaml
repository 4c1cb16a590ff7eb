title: {fr: Xerém nature, en: Plain xerém}
summary:
  fr: Le maïs pilé cuit au laurier, qui accompagne haricots et ragoûts au Cap-Vert.
  en: Pounded maize cooked with bay, served with beans and stews in Cape Verde.
type: side
servings: 4
minutes: 45
frequency: sometimes
keeps: 2
art: {vessel: clay, plating: pool, base: mash yellow}
ingredients:
  - 320 g maize_grits
  - 1.2 l water
  - 1 bay_leaf
  - 15 g butter
  - 0.75 tsp salt
steps:
  - fr: Rincez la semoule de maïs. Faites bouillir l’eau avec le laurier, le beurre et le sel.
    en: Rinse the maize grits. Boil the water with the bay leaf, butter and salt.
  - fr: Versez le maïs et cuisez-le 35 min à feu doux, à demi couvert, en grattant souvent le fond, jusqu’à ce qu’il soit tendre et épais.
    en: Pour in the maize and cook it half covered on low heat for 35 min, scraping the bottom often, until tender and thick.
