import type { Database } from '@/lib/db/database';
import { insertRow } from '@/lib/db/insertRow';
import { RISK_PROFILES } from '@/lib/db/recordSources';
import { selectRecords } from '@/lib/db/selectRecords';
import type { RiskProfileRepository } from '@/types/repository';

export function createRiskProfileRepository(database: Database): RiskProfileRepository {
  return {
    saveRiskProfile: (profile) =>
      database.runTask((connection) =>
        insertRow(connection, 'risk_profiles', {
          id: profile.id,
          person_id: profile.personId,
          saved_at: profile.savedAt,
          age: profile.age,
          education_years: profile.educationYears,
          family_history: profile.familyHistory,
          hypertension: profile.hypertension,
          diabetes: profile.diabetes,
          cholesterol: profile.cholesterol,
          hearing_loss: profile.hearingLoss,
          smoker: profile.smoker,
          depression: profile.depression,
          activity_days: profile.activityDays,
          bmi_category: profile.bmiCategory,
          sleep_hours: profile.sleepHours,
          points: profile.points,
          risk_index: profile.index,
          factors_json: profile.factorsJson,
        }),
      ),

    listLatestRiskProfiles: (personId, limit) =>
      database.runTask((connection) =>
        selectRecords(connection, RISK_PROFILES, 'WHERE person_id = ? ORDER BY rowid DESC LIMIT ?', [personId, limit]),
      ),
  };
}
