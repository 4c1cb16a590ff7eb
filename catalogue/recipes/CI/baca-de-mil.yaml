title: {fr: Baca de mil, en: Millet baca}
aliases: [baka, bacca, bouillie de mil]
summary:
  fr: Bouillie de mil à petits grains, citronnée, vendue au seau chaque matin au coin des rues.
  en: A lemony millet porridge full of little pearls, sold by the bucket on street corners every morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
goes_with: [ci-gbofloto, ci-tratra, ci-gnomi]
art: {vessel: calabash, plating: pool, base: porridge grey, finish: sugar}
ingredients:
  - 220 g millet_flour
  - 1.3 l water
  - 15 g ginger
  - 1 lemon
  - 60 g sugar
  - 120 ml evaporated_milk
steps:
  - fr: Aspergez les trois quarts de la farine de mil d’un peu d’eau et tournez-la du plat de la main jusqu’à former de toutes petites billes.
    en: Sprinkle three quarters of the millet flour with a little water and swirl it under your palm until tiny beads form.
  - fr: Faites bouillir l’eau avec le gingembre râpé. Versez-y les billes en pluie et cuisez 10 min, en ne remuant que lorsqu’elles remontent.
    en: Boil the water with the grated ginger. Sprinkle in the beads and cook for 10 min, stirring only once they rise.
  - fr: Liez avec le reste de farine délayé à froid et laissez épaissir 5 min.
    en: Add the remaining flour, slaked in cold water, and let it thicken for 5 min.
  - fr: Hors du feu, ajoutez le sucre et le jus de citron. Versez le lait concentré non sucré dans les bols.
    en: Off the heat, add the sugar and lemon juice. Pour the evaporated milk into the bowls.
