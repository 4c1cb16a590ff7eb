title: {fr: Pèpè soupe de poisson, en: Cameroonian fish pepper soup}
aliases: [pepper soup, bouillon de poisson, pépé soupe]
summary:
  fr: Bouillon brûlant de mâchoiron lié au djansang, où cuit le plantain, pour les soirs de pluie sur la côte.
  en: A fiery catfish broth thickened with njangsa, with plantain cooked in it, for rainy evenings on the coast.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 2
art: {vessel: bowl, plating: pool, sauce: clear tan, toppings: [fish_steak, plantain yellow, chilli], finish: herbs}
ingredients:
  - 900 g catfish | en darnes | in steaks
  - 4 green_plantain
  - 25 g njangsa
  - 3 calabash_nutmeg
  - 1 tsp ashanti_pepper
  - 1 onion
  - 20 g ginger
  - 2 scotch_bonnet
  - 6 sprig scent_leaf
  - 1.4 l water
  - salt
steps:
  - fr: Passez au mixeur l’akpi, le pèbè, le poivre des Ashantis, l’oignon, le gingembre et la moitié des piments.
    en: Whizz the njangsa, calabash nutmeg, Ashanti pepper, onion, ginger and half the Scotch bonnets in a blender.
  - fr: Délayez dans l’eau, salez, ajoutez les plantains pelés en tronçons et faites bouillir 25 min.
    en: Stir into the water, season, add the peeled plantains in chunks and boil for 25 min.
  - fr: Glissez-y le poisson-chat bien lavé et le reste des piments, entiers. Pochez 12 min à petit frémissement, jusqu’à ce que la chair soit opaque.
    en: Slip in the well-washed catfish and the remaining Scotch bonnets, whole. Poach at a bare simmer for 12 min, until the flesh is opaque.
  - fr: Déchirez le basilic au-dessus de la marmite et servez très chaud dans des bols.
    en: Tear the scent leaf over the pot and serve very hot in bowls.
