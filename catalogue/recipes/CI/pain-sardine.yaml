title: {fr: Pain sardine, en: Sardine baguette}
summary:
  fr: Sardines en boîte, oignon et piment dans du pain, le casse-croûte des départs en car au petit matin.
  en: Tinned sardines, onion and chilli in bread, the bite for early coach departures.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
art: {vessel: plate, plating: pile, toppings: [sandwich, small_fish, onion]}
ingredients:
  - 2 tin tinned_sardines
  - 1 onion
  - 1 green_chilli optional
  - 0.5 lemon
  - 300 g baguette
steps:
  - fr: Égouttez les sardines en gardant un peu du jus de la boîte, et défaites-les à la fourchette.
    en: Drain the sardines, keeping a little liquid from the tin, and break them up with a fork.
  - fr: Ajoutez l’oignon en fines lamelles, le piment haché et le jus de citron.
    en: Add the thinly sliced onion, chopped chilli and lemon juice.
  - fr: Humectez la mie de la baguette du jus réservé, garnissez et pressez bien avant de couper.
    en: Moisten the inside of the baguette with the saved liquid, fill and press firmly before cutting.
