too_salty:
  questions:
    - Ma sauce est trop salée
    - J’ai mis trop de sel
    - Fix salty stew
    - Dessaler une sauce
    - Réduire le sel dans la sauce
    - How do I reduce salt?
    - My soup is too salt
    - J’ai eu la main lourde sur le sel
    - Heavy-handed with the salt
    - J’ai mis deux fois le sel
    - I added salt twice
    - My beans are too salty
    - La main lourde sur le sel
    - J’ai forcé sur le sel
  fr: "Allongez avec de l’eau ou des légumes non salés, comme de la tomate, et servez avec un féculent cuit sans sel. La pomme de terre retire peu de sel : diluer marche mieux."
  en: "Dilute it with water or unsalted vegetables such as tomato, and serve it with an unsalted starch. A potato removes little salt: diluting works better."

too_spicy:
  questions:
    - Ma sauce est trop pimentée
    - Too much pepper, how do I fix it?
    - Réduire le piment dans la sauce
    - Reduce the heat in my stew
    - J’ai exagéré sur le piment
    - Le piment a éclaté dans la sauce
    - Curry is too hot
    - Trop de poivre
    - Ma sauce est pimentée
    - Too much pepper in my soup
    - La main lourde sur le piment
    - J’ai forcé sur le piment
  fr: Retirez le piment, puis allongez la sauce avec de la tomate ou de l’eau et une pincée de sucre. Servez avec plus de féculent.
  en: Take out the chilli, then dilute the sauce with tomato or water and a pinch of sugar. Serve it with more starch.
  options:
    - fr: Du lait de coco l’adoucit bien.
      en: Coconut milk softens it well.
    - fr: Un peu de yaourt à table aide aussi.
      en: A little yoghurt at the table helps too.

too_sour:
  questions:
    - Ma sauce est trop acide
    - Enlever l’acidité de la tomate
    - Tomato stew tastes sour
    - J’ai mis trop de citron
    - Too much vinegar
    - C’est trop acide, comment rattraper ?
    - Sour taste of tinned tomato
    - Too much tamarind
  fr: "Laissez cuire plus longtemps. Ajoutez ensuite une pincée de sucre ou une toute petite pincée de bicarbonate. Si la sauce est devenue aigre en attendant, elle a tourné : jetez-la."
  en: "Cook it down for longer. Then add a pinch of sugar or a tiny pinch of bicarbonate of soda. If it went sour while standing, it has spoiled: throw it away."
  options:
    - fr: Un oignon fondu ou une carotte adoucit aussi.
      en: Softened onion or carrot also sweetens it.

too_thin:
  questions:
    - Ma sauce est trop liquide
    - How do I thicken it?
    - Épaissir une soupe sans farine
    - Sauce is really thin
    - Swimming in water
  fr: Faites-la réduire à découvert, ou écrasez-y une partie des légumes. Sinon, ajoutez une cuillerée de fécule délayée à l’eau froide et laissez frémir 2 min.
  en: Simmer it uncovered to reduce, or mash some of the vegetables into it. Otherwise, add a spoonful of cornflour mixed with cold water and simmer for 2 min.

too_thick:
  questions:
    - Ma sauce est trop épaisse
    - It is too thick, how do I fix it?
    - Ma soupe a épaissi pendant la nuit
    - Ma sauce est trop lourde
    - My groundnut soup is too thick
    - Elle a épaissi en refroidissant
  fr: Ajoutez de l’eau chaude, une louche à la fois, en remuant. Refaites bouillir et rectifiez le sel.
  en: Add hot water, a ladle at a time, stirring. Bring it back to the boil and check the salt.

too_oily:
  questions:
    - Ma sauce est trop grasse
    - J’ai mis trop d’huile, comment rattraper ?
    - Remove oil from stew
  fr: Laissez reposer 10 min hors du feu et retirez l’huile à la cuillère, ou avec du papier absorbant. Au frigo, le gras remonte et s’enlève plus facilement.
  en: Let it stand off the heat for 10 min and skim the oil with a spoon, or blot it with kitchen paper. In the fridge, the fat rises and lifts off more easily.

too_bitter:
  questions:
    - Ma sauce est amère
    - How do I fix a bitter taste?
    - My egusi soup is bitter
    - Ma mloukhia est amère
    - Pourquoi c’est amer, que faire ?
  fr: L’amertume vient souvent d’épices brûlées, de graines rances ou de feuilles mal lavées. Allongez la sauce, puis ajoutez un peu de sel et une pincée de sucre. Si une courge ou du manioc est très amer, jetez le plat.
  en: Bitterness often comes from burnt spices, rancid seeds or under-washed leaves. Dilute the sauce, then add a little salt and a pinch of sugar. If squash or cassava tastes very bitter, throw the dish away.

too_sweet:
  questions:
    - Ma sauce est trop sucrée
    - Too much sugar, how do I fix it?
  fr: Diluez, puis équilibrez avec quelques gouttes de citron ou de vinaigre, en goûtant à chaque fois.
  en: Dilute it, then balance it with a few drops of lemon or vinegar, tasting as you go.

too_bland:
  questions:
    - Ma sauce est fade
    - It is tasteless
    - Donner du goût à la sauce
    - Add flavour to my stew
    - Donner du goût naturellement
    - Mon couscous est fade
    - Season it so it is not tasteless
    - Il manque de goût
    - It lacks flavour
  fr: Ajoutez d’abord du sel, petit à petit. Faites réduire. Un trait d’acidité à la fin réveille le tout.
  en: Add salt first, a little at a time. Simmer to reduce it. A dash of acid at the end wakes everything up.
  options:
    - fr: De l’ail et du gingembre revenus donnent du relief.
      en: Fried garlic and ginger add depth.
    - fr: Un peu de poisson fumé aussi.
      en: So does a little smoked fish.

sauce_burnt:
  questions:
    - Ma sauce a brûlé
    - Enlever le goût de brûlé
    - Remove the burnt taste
    - My beans got burnt
    - Ma sauce sent le brûlé
    - La marmite a brûlé au fond, sauver la sauce
    - Save a stew when the bottom of the pot burnt
    - Le fond a brûlé, que faire ?
    - It smells burnt
    - J’ai gratté le fond
    - Slice of bread trick
    - I can smell it catching at the bottom
  fr: Ne remuez pas et ne grattez pas. Transvasez le dessus dans une autre marmite, ajoutez un peu d’eau et goûtez. Si le brûlé domine, mieux vaut recommencer.
  en: Don’t stir or scrape. Transfer the top to another, clean pot, add a little water and taste. If the burnt taste dominates, it is best to start again.

sauce_sticks:
  questions:
    - Ma sauce attache au fond
    - Food sticks to the pot
    - My stew is sticking
    - Ça a collé au fond
    - It is stuck to the pan
    - Ça attache dès que j’arrête de remuer
  fr: Baissez le feu, ajoutez un peu d’eau chaude et raclez le fond toutes les 5 min. Une marmite à fond épais change tout.
  en: Lower the heat, add a little hot water and stir along the bottom every 5 min. A heavy-based pot makes all the difference.

sauce_lumps:
  questions:
    - Des grumeaux dans ma sauce
    - How do I get rid of lumps?
    - Grumeaux dans la sauce arachide
  fr: Fouettez hors du feu, ou passez au tamis ou au mixeur. La prochaine fois, délayez la poudre à l’eau froide avant de la verser.
  en: Whisk it off the heat, or sieve or blend it. Next time, mix the powder with cold water before adding it.

sauce_curdled:
  questions:
    - Le lait de coco a tranché
    - My yoghurt curdled in the sauce
    - La crème a tranché
    - My sauce has split
    - It has curdled, how do I fix it?
    - The milk split when I added it
    - Il a caillé dans la casserole
    - My soup has separated, with oil on top
  fr: Hors du feu, fouettez avec une cuillerée d’eau froide, puis évitez de faire bouillir. Mais une sauce qui a tourné en attendant, aigre ou mousseuse, se jette.
  en: Off the heat, whisk in a spoonful of cold water, then keep it below the boil. But a sauce that turned sour or frothy while standing must be thrown away.

too_much_spice:
  questions:
    - J’ai mis trop d’épices
    - Too much cumin
    - Trop de gingembre
    - Too much garlic
    - Trop de cannelle
    - Too much curry
    - Trop de moutarde
    - Trop de ras el hanout
    - Too much thyme
    - Too many cloves
    - Too much nutmeg
    - J’ai renversé le poivre dans la marmite
  fr: Retirez ce qui peut l’être, puis augmentez le reste de la sauce, sans assaisonner. Une pincée de sucre et 10 min de cuisson arrondissent le goût.
  en: Remove what you can, then add more of the unseasoned base. A pinch of sugar and 10 min more cooking round off the taste.

too_much_cube:
  questions:
    - J’ai mis trop de cube
    - Too much maggi in my soup
  fr: "C’est surtout un excès de sel : allongez avec de l’eau et des légumes, et ne salez pas l’accompagnement."
  en: "It is mostly excess salt: dilute it with water and vegetables, and leave the side dish unsalted."

too_much_potash:
  questions:
    - J’ai mis trop de potasse
    - Too much bicarbonate
    - Goût de savon
    - My soup tastes soapy
  fr: "Un léger excès se corrige en doublant la sauce et en ajoutant un peu d’acidité. Si le goût de savon reste net, jetez : la potasse est nocive à forte dose."
  en: "A slight excess can be fixed by doubling the sauce and adding a little acid. If it still tastes clearly soapy, discard it: potash is harmful in large amounts."

too_much_tomato_paste:
  questions:
    - Trop de concentré de tomate
    - Too much tomato
    - Goût métallique
    - Metallic taste
  fr: Allongez d’eau et laissez mijoter 15 min de plus. Ajoutez une pincée de sucre. La prochaine fois, faites frire le concentré avant de mouiller.
  en: Add water and simmer for 15 min more. Add a pinch of sugar. Next time, fry the paste before adding liquid.

garlic_burnt:
  questions:
    - J’ai brûlé l’ail
    - My onions burnt
    - Les épices ont brûlé
  fr: "Jetez-les, essuyez la marmite et recommencez à feu plus doux : leur amertume gagnerait tout le plat."
  en: "Throw them out, wipe the pot and start again on lower heat: their bitterness would spread through the whole dish."

boil_over:
  questions:
    - La marmite déborde
    - Milk boils over
    - Les haricots moussent
    - Why does it keep boiling over?
    - Ça déborde quand je couvre
  fr: Baissez le feu, entrouvrez le couvercle et écumez. Ne remplissez la marmite qu’aux deux tiers.
  en: Lower the heat, set the lid ajar and skim the foam. Fill the pot only two-thirds full.

palm_oil_taste:
  questions:
    - Le goût d’huile de palme est trop fort
    - Too much palm oil
    - Soup tastes of raw palm oil
  fr: Retirez à la cuillère l’huile qui surnage et laissez mijoter encore 15 min. Une huile rance, elle, ne se rattrape pas.
  en: Spoon off the floating oil and simmer for 15 min more. Rancid oil, though, cannot be rescued.

vegetables_overcooked:
  questions:
    - Mes légumes sont trop cuits
    - Potatoes fell apart
    - Haricots trop cuits
    - Le potiron part en purée
    - Yam falls apart when boiling
  fr: Égouttez-les tout de suite et faites-en une purée, une soupe ou de quoi lier une sauce. La prochaine fois, retirez chaque légume dès qu’il est tendre.
  en: Drain them at once and turn them into a mash, a soup or a thickener for a sauce. Next time, lift out each vegetable as soon as it is tender.

greens_watery:
  questions:
    - Les épinards rendent trop d’eau
    - My efo riro is watery
    - Sauce feuilles trop liquide
    - Keep spinach from getting watery
  fr: Blanchissez les feuilles 1 min et pressez-les fort avant de les ajouter à une base déjà réduite. Si c’est fait, retirez-les et faites réduire le jus seul.
  en: Blanch the leaves for 1 min and squeeze them hard before adding them to a base that is already reduced. If it is too late, lift them out and reduce the liquid alone.

onion_bitter:
  questions:
    - Mes oignons mixés sont amers
    - Bitter onion
    - Raw onion is too strong
    - Oignon cru trop fort
    - Take the sting out of raw onion
  fr: "L’oignon mixé devient amer en attendant : faites-le revenir 15 min à feu doux. Pour le servir cru, trempez les lamelles 10 min dans l’eau froide."
  en: "Blended onion turns bitter as it stands: fry it gently for 15 min. To serve it raw, soak the slices in cold water for 10 min."

mayonnaise_split:
  questions:
    - Ma mayonnaise a tourné
    - Rattraper une mayonnaise
    - Runny mayonnaise
    - Ma mayonnaise est retombée
  fr: Dans un bol propre, mettez une cuillerée d’eau et incorporez la mayonnaise ratée goutte à goutte, en fouettant. Gardez-la au froid et servez-la le jour même.
  en: Put a spoonful of water in a clean bowl and whisk in the split mayonnaise drop by drop. Keep it cold and serve it the same day.

stretch_meal:
  questions:
    - Des invités imprévus
    - Unexpected guests
    - Stretch a stew
    - Pas assez de sauce pour tout le monde
    - Not enough food
    - Rallonger un plat
    - Rallonger une sauce pour des visiteurs
    - Bulk up a stew
    - Make meat go further
    - Pas assez de viande pour tout le monde
  fr: Ajoutez à la sauce des légumes ou des légumes secs déjà cuits, rectifiez l’assaisonnement et faites plus de féculent. Une salade complète la table.
  en: Add vegetables or cooked pulses to the sauce, adjust the seasoning and cook more starch. A salad fills out the table.

mouth_burning:
  questions:
    - Le piment me brûle la bouche
    - My mouth is burning
    - La bouche en feu
    - What kills the burn, milk or water?
  fr: L’eau soulage peu. Mâchez un féculent nature, ou laissez fondre un peu de sucre. Cela passe en général en 15 min.
  en: Water does little. Chew some plain starch, or let a little sugar melt on your tongue. It usually passes in 15 min.
  options:
    - fr: Le lait ou le yaourt calme le mieux.
      en: Milk or yoghurt soothes best.

hands_burning:
  questions:
    - Le piment me brûle les mains
    - My hands are burning after cutting pepper
    - Les mains qui piquent
    - Piment, mes doigts chauffent
    - Les doigts brûlent en coupant
    - Piments sans avoir les mains en feu
    - Mes doigts chauffent
  fr: Frottez vos mains avec de l’huile, puis lavez-les au liquide vaisselle, plusieurs fois. Ne touchez pas vos yeux, et mettez des gants la prochaine fois.
  en: Rub your hands with oil, then wash them with dish soap, several times. Keep them away from your eyes, and wear gloves next time.

kitchen_smell:
  questions:
    - Enlever l’odeur de poisson
    - Garlic smell on my hands
    - Odeur de friture
    - Onion smell
    - Chasser l’odeur dans la maison
    - The whole house is smelling
    - L’odeur dans le salon
    - L’odeur sur les mains
  fr: Aérez et faites frémir de l’eau vinaigrée 10 min. Sur les mains et les ustensiles, frottez avec du citron et du sel, puis savonnez.
  en: Air the room and simmer water with vinegar for 10 min. On hands and utensils, rub with lemon and salt, then wash with soap.

meat_dry:
  questions:
    - Ma viande est trop sèche
    - My chicken is dry
    - How do I keep chicken juicy?
    - Poulet moelleux, comment ?
    - Ma viande est sèche
    - Why is my meat always dry?
    - Comment rattraper une viande sèche ?
    - How do I stop meat drying out?
    - Mon poulet braisé est sec
    - My grilled meat is dry
    - My suya is dry
  fr: Tranchez-la fin et réchauffez-la doucement dans une sauce. La prochaine fois, faites-la mariner, arrêtez dès qu’elle est cuite à cœur et laissez-la reposer 5 min.
  en: Slice it thinly and warm it gently in a sauce. Next time, marinate it, stop as soon as it is cooked through and rest it for 5 min.

beans_hard:
  questions:
    - Mes haricots restent durs
    - My beans are still hard
    - Pois chiches durs
    - My lentils won’t soften
  fr: Poursuivez la cuisson à l’eau seule, avec une pincée de bicarbonate, ou en cocotte-minute. L’acidité les empêche de s’attendrir, et de très vieux grains restent fermes malgré le trempage.
  en: Keep simmering them in plain water with a pinch of bicarbonate, or use a pressure cooker. Acid stops them softening, and very old ones stay firm even after a soak.

juice_strong:
  questions:
    - Mon jus de gingembre est trop fort
    - My ginger drink is too spicy
    - Mon jus pique
    - Ginger juice is too strong
  fr: Allongez-le d’eau potable, puis rectifiez le sucre. Laissez-le reposer au frais et versez-le sans le dépôt.
  en: Dilute it with drinking water, then adjust the sugar. Let it settle in the fridge and pour it off the sediment.
  options:
    - fr: Du jus d’ananas l’adoucit bien.
      en: Pineapple juice softens it well.

juice_weak:
  questions:
    - Mon jus est trop clair
    - My zobo is watery
    - Mon jus est fade
  fr: Préparez une petite quantité très concentrée, laissez-la refroidir et ajoutez-la peu à peu.
  en: Make a small, very strong batch, let it cool and add it a little at a time.
