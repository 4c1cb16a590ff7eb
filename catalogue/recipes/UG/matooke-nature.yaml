title: {fr: Matooke, en: Matooke}
aliases: [emmere, steamed matooke, matoke vapeur, ibitoki]
summary:
  fr: Bananes vertes cuites à la vapeur dans leurs feuilles puis écrasées, à napper de n’importe quelle sauce.
  en: Green bananas steamed in their leaves and then mashed, ready for any sauce.
type: side
servings: 4
minutes: 80
frequency: everyday
keeps: 2
art: {vessel: leaf, plating: pool, base: mash yellow}
ingredients:
  - 12 green_banana
  - 2 banana_leaf
  - 750 ml water
steps:
  - fr: Épluchez les bananes vertes au couteau, les mains mouillées, car leur sève colle. Emballez-les bien serré dans les feuilles de bananier.
    en: Pare the green bananas with a knife and wet hands, as the sap is sticky. Wrap them snugly in the banana leaves.
  - fr: Versez l’eau dans une marmite, calez le paquet au-dessus sur un panier et cuisez 50 min à couvert, à feu moyen, sans laisser le fond sécher.
    en: Pour the water into a pot, prop the parcel above it in a basket and cook under a lid for 50 min over medium heat, never letting it boil dry.
  - fr: Pressez le paquet à travers un linge épais jusqu’à ne plus sentir de morceaux, puis rendez-le 15 min à la vapeur avant de l’ouvrir.
    en: Squeeze the parcel through a thick cloth until you feel no lumps, then steam it for 15 min more before opening.
