title: {fr: Chorba beïda, en: Chorba beida}
aliases: [chorba blanche, شوربة بيضاء]
summary:
  fr: Soupe blanche algéroise au poulet et aux vermicelles, liée à l’œuf et au citron, servie aux mariages.
  en: A white Algiers soup of chicken and vermicelli, thickened with egg and lemon and served at weddings.
type: soup
servings: 6
minutes: 60
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 2
goes_with: [dz-bourek]
art: {vessel: bowl, plating: pool, sauce: creamy cream, toppings: [chickpeas, meat beige, lime yellow], finish: herbs}
ingredients:
  - 500 g chicken
  - 1 onion | râpé | grated
  - 2 tsp smen
  - 1 cinnamon_stick
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 60 g vermicelli
  - 1 egg | jaune seul | yolk only
  - 1 lemon
  - 8 sprig parsley | haché | chopped
  - 1.7 l water
  - salt
steps:
  - fr: Laissez suer poulet, oignon et cannelle 8 min dans le smen, sans aucune coloration. Salez, ajoutez l’eau et cuisez 35 min.
    en: Sweat the chicken, onion and cinnamon in the smen for 8 min, with no colour at all. Season, add the water and cook for 35 min.
  - fr: Sortez le poulet bien cuit, effilochez-le et rendez-le au bouillon avec les pois chiches et les vermicelles pour 5 min.
    en: Lift out the fully cooked chicken, shred it and return it to the broth with the chickpeas and vermicelli for 5 min.
  - fr: Battez le jaune d’œuf avec le jus du citron et le persil, puis délayez avec un peu de bouillon chaud.
    en: Beat the egg yolk with the lemon juice and parsley, then thin with a little hot broth.
  - fr: Versez en filet dans la soupe et remuez 2 min à feu très doux, sans laisser bouillir.
    en: Trickle into the soup and stir over very low heat for 2 min, without letting it boil.
